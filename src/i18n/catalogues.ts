import type { Locale } from '@waypost/domain';
import ar from './locales/ar';
import en from './locales/en';
import es from './locales/es';
import fr from './locales/fr';
import pt from './locales/pt';

export const CATALOGUES: Record<Locale, object> = { en, fr, es, pt, ar };
