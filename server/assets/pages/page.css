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
  padding: 1rem;
}

h1 {
  font-size: 2rem;
  line-height: 1.15;
}

a {
  color: var(--accent);
}

footer {
  display: grid;
  gap: 0.5rem;
  padding: 1.5rem 1rem 2.5rem;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  text-align: center;
}

footer a {
  display: inline-block;
  padding: 0.75rem;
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

.card {
  display: grid;
  gap: 0.5rem;
  padding: 1.25rem;
  border: 1px solid #ffb74d47;
  border-radius: 28px;
  background: linear-gradient(135deg, #281a2f, #4a2506);
}

.button {
  padding: 0.9rem;
  border-radius: 18px;
  background: linear-gradient(135deg, #ffb74d, #f57c00);
  color: var(--on-accent);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.notice {
  padding-top: min(14vh, 20vw);
  text-align: center;
}

.icon {
  width: 5.5rem;
  height: 5.5rem;
  margin: 0 auto 0.5rem;
  border: 1px solid var(--border);
  border-radius: 22px;
}

.code {
  font-size: 2.5rem;
  font-weight: 700;
  letter-spacing: 0.2em;
  text-indent: 0.2em;
  user-select: all;
}

.artwork {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  margin-bottom: -22%;
  mask-image: linear-gradient(#000 55%, transparent 84%);
}

.story h1 {
  margin-top: -0.5rem;
  font-family: Literata, Georgia, serif;
  font-weight: 400;
}

audio {
  width: 100%;
}

audio::-webkit-media-controls-enclosure {
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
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
.recap {
  font-style: italic;
}

.twist {
  padding: 1rem;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
}

.byline {
  margin-top: 0.25rem;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.award {
  margin-left: 0.375rem;
  padding: 0.125rem 0.625rem;
  border-radius: 1rem;
  color: var(--on-accent);
  font-weight: 700;
  text-transform: capitalize;
}

.gold {
  background: #fcd34d;
}

.silver {
  background: #d8dee9;
}

.bronze {
  background: #e7a977;
}
