@font-face { font-family: Manrope; src: url(manrope.woff2); font-weight: 200 800; font-display: swap; }
@font-face { font-family: 'JetBrains Mono'; src: url(jetbrains-mono.woff2); font-weight: 700; font-display: swap; }
@font-face {
  font-family: 'Noto Naskh Arabic';
  src: url(noto-naskh-arabic.woff2);
  font-weight: 400 700;
  font-display: swap;
  unicode-range: U+0600-06FF;
}

:root {
  --background: #f4f2ed;
  --card: #fff;
  --inset: #edeae3;
  --track: #e4e0d7;
  --border: rgba(22, 19, 14, 0.09);
  --text: #16130e;
  --secondary: #66625a;
  --secondary-on-dark: #b7b2a6;
  --action: #1f7a55;
  --action-text: #155c40;
  --action-tint: #dcf6e4;
  --accent: #c43d7a;
  --danger: #b03a2e;
  --pending-text: #7a5b10;
  --pending-tint: #fff1d6;
}

* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 500 0.875rem/1.4 Manrope, sans-serif; overflow-wrap: break-word; }
/* The English page shows one Urdu word, which does not justify the font's download. */
[dir='rtl'] body { font: 500 0.9375rem/1.7 Manrope, 'Noto Naskh Arabic', sans-serif; }
h1 { font-size: 1.3125rem; font-weight: 800; }
h2 { font-size: 1.07em; font-weight: 800; }
a { color: inherit; font-weight: 800; text-decoration: none; }
a:active { opacity: 0.7; }

.column { position: relative; max-width: 480px; margin: 0 auto; }
.row { display: flex; align-items: center; gap: 12px; }
.grow { flex: 1; min-width: 0; }
.secondary { color: var(--secondary); font-size: 0.93em; }
.centered { text-align: center; }

header { position: absolute; top: 14px; left: 18px; right: 18px; display: flex; justify-content: space-between; }
.brand, .language {
  display: flex; align-items: center; gap: 8px; min-height: 44px; padding: 0 14px;
  border-radius: 16px; background: var(--card); box-shadow: 0 2px 10px var(--border); font-weight: 800;
}
.brand { padding-inline-start: 6px; font-size: 1.07em; }

.map { display: block; width: 100%; background: var(--inset); }
.map text { font-size: 12px; font-weight: 700; text-anchor: middle; dominant-baseline: central; }
.grid { fill: none; stroke: var(--card); stroke-opacity: 0.55; stroke-width: 1.2; }
.area { fill: #f3e9d6; stroke: var(--card); stroke-width: 2; }
.area-name { fill: var(--secondary); }
.stop { fill: var(--text); }
.stop-name { fill: var(--card); }
.leg { fill: none; stroke: var(--secondary-on-dark); stroke-width: 3.5; stroke-linecap: round; stroke-dasharray: 0.5 8; }
.leg.next { stroke: var(--text); }
.pickup, .car { --marker: var(--action); }
.dropoff, .rickshaw { --marker: var(--accent); }
.halo { fill: var(--marker); opacity: 0.18; }
.pin { fill: var(--marker); stroke: var(--card); stroke-width: 2.5; }
.glass { fill: var(--action-tint); }
.vehicle { filter: drop-shadow(0 1px 2px rgba(22, 19, 14, 0.3)); }
.stale { opacity: 0.55; }

.sheet {
  position: relative; display: flex; flex-direction: column; gap: 12px; margin-top: -26px; padding: 20px 18px 24px;
  border-radius: 26px 26px 0 0; background: var(--background); box-shadow: 0 -14px 18px -8px var(--border);
}
.eta {
  min-width: 56px; padding: 7px 10px; border-radius: 16px; background: var(--text);
  color: var(--secondary-on-dark); font-size: 0.86em; line-height: 1.3; text-align: center;
}
.eta b { display: block; color: var(--card); font: 700 1.375rem/1.1 'JetBrains Mono', monospace; }
.progress { display: flex; gap: 5px; }
.progress span { flex: 1; height: 4px; border-radius: 2px; background: var(--track); }
.progress .reached { background: var(--action); }
.banner { padding: 10px 14px; border-radius: 14px; background: var(--pending-tint); color: var(--pending-text); font-weight: 700; }
#offline { position: sticky; top: 0; z-index: 1; border-radius: 0; text-align: center; }

.card { padding: 14px; border: 1px solid var(--border); border-radius: 20px; background: var(--card); }
.plate { padding: 4px 8px; border: 1.5px solid; border-radius: 8px; font: 700 0.9375rem/1.3 'JetBrains Mono', monospace; white-space: nowrap; }
.position { margin-bottom: 10px; padding-bottom: 12px; border-bottom: 1px solid var(--border); }
.live { margin-inline-end: 2px; padding: 1px 8px; border-radius: 10px; background: var(--action-tint); color: var(--action-text); font-weight: 700; }
#offline:not([hidden]) ~ * .live { display: none; }
.maps { display: flex; align-items: center; min-height: 44px; color: var(--action-text); font-size: 0.93em; }
/* iOS has no handler for a geo: link. */
@supports (-webkit-touch-callout: none) { .maps { display: none; } }
dl .row { padding: 4px 0; }
dt { display: flex; flex-shrink: 0; align-items: center; gap: 10px; color: var(--secondary); }
dt::before { content: ''; width: 10px; height: 10px; border-radius: 5px; background: var(--marker); }
.dropoff dt::before { border-radius: 3px; }
dd { flex: 1; font-weight: 700; text-align: end; }

.calls { align-items: stretch; gap: 8px; }
.button {
  display: flex; flex: 1; align-items: center; justify-content: center; min-height: 54px; padding: 6px 10px;
  border-radius: 16px; background: var(--action); color: var(--card); text-align: center;
}
.button.urgent { border: 1px solid var(--border); background: var(--card); color: var(--danger); }

#invalid { position: static; min-height: 100vh; margin: 0; border-radius: 0; background: linear-gradient(#a8ddb9, var(--background) 160px); box-shadow: none; }
.notice { display: flex; flex: 1; flex-direction: column; align-items: center; justify-content: center; gap: 8px; padding-top: 80px; }
.notice circle { fill: var(--track); }
.notice path { fill: none; stroke: var(--secondary); stroke-width: 1.9; stroke-linecap: round; }
