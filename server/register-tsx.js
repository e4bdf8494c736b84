// On Node 20, `--import tsx` registers its loader on the main thread only. Worker threads inherit
// `--import ./register-tsx.js`, so the generator's worker pool can load TypeScript too.
import { register } from 'tsx/esm/api';

register();
