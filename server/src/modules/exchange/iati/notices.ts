import { MAX_NAME_LENGTH } from '@waypost/domain';
import { shortenText } from '../text';
import type { IatiReport, NoticeCode } from './schemas';

const MAX_EXAMPLE_COUNT = 10;

export type AddNotice = (code: NoticeCode, entryName: string) => void;

export function createNoticeCollector() {
  const notices = new Map<NoticeCode, IatiReport['notices'][number]>();
  const addNotice: AddNotice = (code, entryName) => {
    const notice = notices.get(code) ?? { code, count: 0, examples: [] };
    notices.set(code, notice);
    notice.count++;
    if (entryName && notice.examples.length < MAX_EXAMPLE_COUNT) {
      notice.examples.push(shortenText(entryName, MAX_NAME_LENGTH));
    }
  };
  return { addNotice, listNotices: () => [...notices.values()] };
}
