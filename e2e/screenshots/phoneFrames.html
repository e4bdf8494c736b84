<!doctype html>
<style>
  main {
    display: flex;
    gap: 20px;
    width: max-content;
  }
  figure {
    position: relative;
    width: 390px;
    height: 844px;
    margin: 0;
    overflow: hidden;
    border: 6px solid #06040f;
    border-radius: 56px;
    outline: 2px solid #453c6b;
    outline-offset: -2px;
    background: #06040f;
  }
  figure > * {
    position: absolute;
    width: 100%;
    height: 100%;
  }
</style>
<main></main>
<svg width="0" height="0">
  <g id="system-bars" fill="#f5f3ff">
    <text
      x="50"
      y="32"
      font-family="Inter, Helvetica, Arial, sans-serif"
      font-size="16"
      font-weight="600"
    >
      9:41
    </text>
    <path
      d="M300 31v-2m5 2v-4m5 4v-7m5 7v-10"
      stroke="#f5f3ff"
      stroke-width="3"
      stroke-linecap="round"
    />
    <rect
      x="327"
      y="20.5"
      width="24"
      height="12"
      rx="4"
      fill="none"
      stroke="#f5f3ff"
      opacity="0.5"
    />
    <rect x="329" y="22.5" width="20" height="8" rx="2" />
    <rect x="128" y="831" width="134" height="5" rx="2.5" />
  </g>
</svg>
