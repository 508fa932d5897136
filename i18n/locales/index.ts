import ar from './ar.json';
import de from './de.json';
import { en } from './en';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import ja from './ja.json';
import ko from './ko.json';
import pt from './pt.json';
import zh from './zh.json';

export const translations = { en, ar, de, es, fr, it, ja, ko, pt, zh };
