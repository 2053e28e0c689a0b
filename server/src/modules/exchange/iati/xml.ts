import { decodeXML } from 'entities';
import { XMLParser } from 'fast-xml-parser';
import { SyntaxValidator } from 'fast-xml-validator';
import { ApiError } from '../../../errors';
import { removeInvalidCharacters, shortenText } from '../text';

const ATTRIBUTE_PREFIX = '@';
const TEXT_KEY = '#text';
const DECLARATION_BYTE_COUNT = 200;
const MAX_REASON_LENGTH = 300;

export interface XmlElement {
  [key: string]: XmlElement[] | string | undefined;
}

function detectEncoding(content: Buffer) {
  const start = content.toString('latin1', 0, DECLARATION_BYTE_COUNT);
  if (start.startsWith('\xFF\xFE')) {
    return 'utf-16le';
  }
  if (start.startsWith('\xFE\xFF')) {
    return 'utf-16be';
  }
  // A declaration that reads as ASCII is not in UTF-16, whatever it states.
  return (
    /^<\?xml[^>]*encoding=["'](?!utf-16)([\w-]+)/i.exec(start)?.[1] ?? 'utf-8'
  );
}

function createParser() {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: ATTRIBUTE_PREFIX,
    textNodeName: TEXT_KEY,
    alwaysCreateTextNode: true,
    parseTagValue: false,
    trimValues: false,
    isArray: (_name, _path, _isLeafNode, isAttribute) => !isAttribute,
    entityDecoder: {
      // Decodes XML's five entities and character references, in one pass.
      decode: text => removeInvalidCharacters(decodeXML(text)),
      // The parser calls this for every DOCTYPE.
      addInputEntities() {
        throw new Error('a DOCTYPE declaration is not allowed');
      },
      setExternalEntities() {},
      setXmlVersion() {},
      reset() {},
    },
  });
}

/** Throws `invalid_file` unless `content` is well-formed XML without a DOCTYPE. */
export function parseXml(content: Buffer): XmlElement {
  try {
    const text = removeInvalidCharacters(
      new TextDecoder(detectEncoding(content), { fatal: true }).decode(content),
    ).trim();
    SyntaxValidator.validate(text, { multipleRoots: false });
    return createParser().parse(text);
  } catch (error) {
    const { message, line } = error as Error & { line?: number };
    throw new ApiError(
      'invalid_file',
      `The XML cannot be read${line ? ` at line ${line}` : ''}: ${shortenText(message, MAX_REASON_LENGTH)}`,
    );
  }
}

export function getChildren(
  element: XmlElement | undefined,
  name: string,
): XmlElement[] {
  const children = element?.[name];
  return Array.isArray(children) ? children : [];
}

export function getChild(
  element: XmlElement | undefined,
  name: string,
): XmlElement | undefined {
  return getChildren(element, name)[0];
}

function getString(element: XmlElement | undefined, key: string) {
  const value = element?.[key];
  return typeof value === 'string' ? value.trim() : '';
}

/** Returns '' for an absent attribute. */
export function getAttribute(element: XmlElement | undefined, name: string) {
  return getString(element, `${ATTRIBUTE_PREFIX}${name}`);
}

export function getText(element: XmlElement | undefined) {
  return getString(element, TEXT_KEY);
}
