@font-face {
  font-family: Inter;
  src: url('/static/inter-400.woff2');
  font-display: swap;
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('/static/inter-700.woff2');
  font-display: swap;
}
@font-face {
  font-family: Literata;
  src: url('/static/literata-400.woff2');
  font-display: swap;
}
@font-face {
  font-family: Literata;
  font-weight: 600;
  src: url('/static/literata-600.woff2');
  font-display: swap;
}
@font-face {
  font-family: Literata;
  font-style: italic;
  src: url('/static/literata-400-italic.woff2');
  font-display: swap;
}

:root {
  color-scheme: dark;
  --background: #14102a;
  --surface: #1e1740;
  --text: #f5f3ff;
  --text-secondary: #b0a6d9;
  --control: #c4b5fd1a;
  --border: #c4b5fd29;
  --accent: #ffb74d;
  --on-accent: #211b3d;
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  background: linear-gradient(205deg, #3a1f12, transparent 24rem) no-repeat var(--background);
}

body {
  max-width: 36rem;
  min-height: 100vh;
  margin: 0 auto;
  color: var(--text);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  position: relative;
  display: grid;
  gap: 1rem;
  padding: 16px;
}

h1 {
  font-size: 2rem;
  line-height: 1.15;
}

h2 {
  font-size: 1.125rem;
}

footer {
  display: grid;
  gap: 1.25rem;
  padding: 0 16px 2.5rem;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  text-align: center;
}

footer strong {
  color: var(--text);
  font-size: 0.9375rem;
}

.stores {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}

.stores .button {
  flex: 1 0 auto;
  padding-inline: 0.5rem;
  font-size: 0.9375rem;
}

.eyebrow {
  color: var(--accent);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

.secondary {
  color: var(--text-secondary);
}

.caption {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.card {
  display: grid;
  gap: 0.5rem;
  padding: 20px;
  border: 1px solid #ffb74d47;
  border-radius: 28px;
  background: linear-gradient(135deg, #281a2f, #4a2506);
}

.button {
  padding: 0.9rem;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--control);
  color: var(--text);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.button:active {
  opacity: 0.85;
  scale: 0.97;
}

.primary {
  border: 0;
  background: linear-gradient(135deg, #ffb74d, #f57c00);
  color: var(--on-accent);
}

.notice {
  padding-top: clamp(1rem, 30vh - 9.5rem, 6rem);
  text-align: center;
  text-wrap: balance;
}

.notice h1 {
  font-size: clamp(1.5rem, 8.2vw, 2rem);
}

.icon {
  width: min(88px, 11vh);
  aspect-ratio: 1;
  margin: 0 auto;
  border: 1px solid var(--border);
  border-radius: 25%;
}

.code {
  /* Six of the widest letters fit on one line. */
  font-size: min(2.5rem, 9.5vw);
  font-weight: 700;
  letter-spacing: 0.2em;
  text-indent: 0.2em;
  white-space: nowrap;
  -webkit-user-select: all;
  user-select: all;
}

.artwork {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  margin-bottom: -22%;
  mask-image: linear-gradient(#000 52%, transparent 78%);
}

.story h1 {
  margin-top: 0.5rem;
  font-family: Literata, Georgia, serif;
  font-weight: 600;
}

.song,
.twist,
.citation {
  padding: 1rem;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
}

.song h2,
.citation h3 {
  font-size: 0.9375rem;
}

audio {
  display: block;
  width: 100%;
  margin-top: 0.5rem;
}

audio::-webkit-media-controls-enclosure {
  border-radius: 18px;
  background: var(--control);
}

ol {
  display: grid;
  gap: 1.125rem;
  padding: 0.5rem 0;
}

li {
  display: grid;
  grid-template-columns: 1.75rem 1fr;
  align-items: baseline;
}

.number {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 700;
}

.sentence {
  font:
    1.125rem/1.5 Literata,
    Georgia,
    serif;
}

li:not(.human) .sentence,
.reason,
.recap {
  font-style: italic;
}

.sentence + .caption {
  margin-top: 0.25rem;
}

.citation {
  display: grid;
  gap: 0.5rem;
  border-color: color-mix(in srgb, var(--award) 35%, transparent);
  background: linear-gradient(135deg, color-mix(in srgb, var(--award) 12%, transparent), transparent) var(--surface);
}

.reason {
  color: var(--text-secondary);
  font-family: Literata, Georgia, serif;
}

bdi:has(+ .award),
.award:has(+ bdi) {
  margin-right: 0.375rem;
}

.award {
  display: inline-block;
  padding: 0 0.625rem;
  border-radius: 1rem;
  background: var(--award);
  color: var(--on-accent);
  font-size: 0.8125rem;
  font-weight: 700;
  text-transform: capitalize;
}

.gold {
  --award: #fcd34d;
}

.silver {
  --award: #d8dee9;
}

.bronze {
  --award: #e7a977;
}
