import { checkChromium, checkServerPrerequisites } from './prerequisites.mts';

checkChromium();
await checkServerPrerequisites();
