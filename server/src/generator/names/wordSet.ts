export { createWordSet } from '../language/wordSet.js';
