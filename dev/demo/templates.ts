import type {
  LocalizedText,
  ResultValues,
  TemplateField,
} from '@waypost/domain';
import type { TemplateName } from './projects';

type Translations = [
  en: string,
  fr: string,
  es: string,
  pt: string,
  ar: string,
];

function createText([en, fr, es, pt, ar]: Translations): LocalizedText {
  return { en, fr, es, pt, ar };
}

function createField(
  key: string,
  type: TemplateField['type'],
  label: Translations,
  settings: Partial<TemplateField> = {},
): TemplateField {
  return {
    key,
    type,
    label: createText(label),
    required: false,
    options: [],
    ...settings,
  };
}

const COUNT = { required: true, minimum: 0, aggregationType: 'sum' } as const;

const YES_PARTLY_NO = {
  required: true,
  options: ['yes', 'partly', 'no'],
  optionLabels: {
    yes: createText(['Yes', 'Oui', 'Sí', 'Sim', 'نعم']),
    partly: createText([
      'Partly',
      'En partie',
      'En parte',
      'Em parte',
      'جزئيًا',
    ]),
    no: createText(['No', 'Non', 'No', 'Não', 'لا']),
  },
};

const REMARKS = createField('remarks', 'text', [
  'Remarks',
  'Remarques',
  'Observaciones',
  'Observações',
  'ملاحظات',
]);

export const DEMO_DECLARATION = createText([
  'I confirm that this work was carried out as described and on site.',
  'Je confirme que ce travail a été réalisé sur place, comme décrit.',
  'Confirmo que este trabajo se realizó en el lugar, tal como se describe.',
  'Confirmo que este trabalho foi realizado no local, tal como descrito.',
  'أؤكد أن هذا العمل نُفّذ في الموقع كما هو موصوف.',
]);

interface DemoTemplate {
  name: string;
  fields: TemplateField[];
  createValues: (index: number) => ResultValues;
}

export const DEMO_TEMPLATES: Record<TemplateName, DemoTemplate> = {
  pump: {
    name: 'Pump repair report',
    fields: [
      createField(
        'working',
        'choice',
        [
          'Is the pump working?',
          'La pompe fonctionne-t-elle ?',
          '¿Funciona la bomba?',
          'A bomba funciona?',
          'هل تعمل المضخة؟',
        ],
        YES_PARTLY_NO,
      ),
      createField(
        'fault',
        'text',
        [
          'What is still wrong?',
          'Quel problème reste-t-il ?',
          '¿Qué sigue fallando?',
          'O que continua avariado?',
          'ما العطل المتبقي؟',
        ],
        {
          required: true,
          visibilityCondition: {
            fieldKey: 'working',
            options: ['partly', 'no'],
          },
        },
      ),
      createField(
        'households',
        'number',
        [
          'Households served',
          'Ménages desservis',
          'Hogares atendidos',
          'Famílias servidas',
          'الأسر المستفيدة',
        ],
        COUNT,
      ),
      createField('inspection', 'date', [
        'Next inspection',
        'Prochaine inspection',
        'Próxima inspección',
        'Próxima inspeção',
        'الفحص التالي',
      ]),
      createField('photo', 'photo', [
        'Photo of the pump',
        'Photo de la pompe',
        'Foto de la bomba',
        'Foto da bomba',
        'صورة المضخة',
      ]),
      REMARKS,
    ],
    createValues: index => ({
      households: 35 + index * 9,
      working: 'yes',
      ...(index % 3 === 2 && {
        working: 'partly',
        fault: 'The foot valve leaks overnight.',
      }),
    }),
  },
  training: {
    name: 'Community session',
    fields: [
      createField(
        'participants',
        'number',
        [
          'People who took part',
          'Participants',
          'Personas participantes',
          'Participantes',
          'عدد المشاركين',
        ],
        COUNT,
      ),
      createField(
        'women',
        'number',
        [
          'Women among them',
          'Dont femmes',
          'De ellas, mujeres',
          'Dos quais mulheres',
          'عدد النساء منهم',
        ],
        COUNT,
      ),
      createField(
        'goalMet',
        'choice',
        [
          'Was the goal met?',
          'L’objectif est-il atteint ?',
          '¿Se cumplió el objetivo?',
          'O objetivo foi atingido?',
          'هل تحقق الهدف؟',
        ],
        YES_PARTLY_NO,
      ),
      REMARKS,
    ],
    createValues: index => ({
      participants: 24 + index * 5,
      women: 13 + index * 3,
      goalMet: index % 4 === 3 ? 'partly' : 'yes',
    }),
  },
  construction: {
    name: 'Construction check',
    fields: [
      createField(
        'toDrawing',
        'choice',
        [
          'Built as drawn?',
          'Conforme au plan ?',
          '¿Conforme al plano?',
          'Conforme o projeto?',
          'هل نُفّذ وفق المخطط؟',
        ],
        YES_PARTLY_NO,
      ),
      createField(
        'cementBags',
        'number',
        [
          'Bags of cement used',
          'Sacs de ciment utilisés',
          'Sacos de cemento usados',
          'Sacos de cimento usados',
          'أكياس الإسمنت المستخدمة',
        ],
        COUNT,
      ),
      REMARKS,
    ],
    createValues: index => ({ toDrawing: 'yes', cementBags: 4 + index * 2 }),
  },
};
