// Hermes has no plural rules of its own, and they must be there before the first translation.
import 'intl-pluralrules';

export { translations } from '../wording/translations';
