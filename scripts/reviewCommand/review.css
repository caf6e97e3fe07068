/* ReviewPage.tsx declares the custom properties, from src/theme. */
* {
  box-sizing: border-box;
  margin: 0;
}
html {
  color-scheme: light dark;
  background: var(--groupedPage);
}
body {
  max-width: 1120px;
  margin: auto;
  padding: 48px 16px;
  color: var(--text);
  font:
    var(--bodySize) / 1.45 Inter,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}
h1 {
  margin: 12px 0 2px;
  font-size: var(--heroSize);
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h2 {
  font-size: var(--titleSize);
  letter-spacing: -0.02em;
}
h3 {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  font-size: var(--headerSize);
}
h3,
strong {
  font-weight: 600;
}
section,
footer {
  margin-top: 40px;
  scroll-margin-top: 16px;
}
small,
figcaption,
th,
dt {
  color: var(--secondaryText);
  font-size: var(--secondarySize);
}
small {
  display: block;
}
.secondary,
.neutral {
  color: var(--secondaryText);
  --tint: var(--inset);
}
.accent {
  color: var(--accent);
  --tint: var(--accentTint);
}
.warning {
  color: var(--warning);
  --tint: var(--warningTint);
}
.success {
  color: var(--success);
  --tint: var(--successTint);
}
.capitalized {
  text-transform: capitalize;
}

.card {
  margin-top: 12px;
  padding: 16px;
  border: 1px solid var(--hairline);
  border-radius: 14px;
  background: var(--card);
}
.empty {
  margin-top: 24px;
  padding: 64px 16px;
  text-align: center;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(380px, 100%), 1fr));
  align-items: start;
  column-gap: 12px;
}
.card figure {
  margin-top: 12px;
}
figure.card {
  position: sticky;
  top: 12px;
}
@media (max-width: 820px) {
  figure.card {
    position: static;
  }
}
figcaption {
  margin-bottom: 6px;
}
figcaption strong {
  margin-right: 4px;
  color: var(--text);
}

nav {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(136px, 1fr));
  column-gap: 12px;
  margin-top: 12px;
}
nav a {
  color: inherit;
  font-size: var(--secondarySize);
  text-decoration: none;
}
nav a[href]:hover {
  border-color: var(--outline);
}
nav strong {
  display: block;
  font-size: var(--heroSize);
  font-weight: 700;
  line-height: 1.2;
}

.badge,
.code,
.signboard {
  display: inline-block;
  padding: 2px 8px;
  border-radius: 6px;
  font-size: var(--compactLabelSize);
  font-weight: 600;
}
h3 .code,
.signboard {
  padding: 4px 10px;
  font-size: var(--labelSize);
  font-weight: 700;
}
.badge {
  background: var(--tint);
  white-space: nowrap;
}
.signboard {
  background: var(--signboard);
  box-shadow: inset 0 0 0 1px var(--signboardBorder);
  color: var(--onSignboard);
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
.trip {
  display: inline-flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px;
}
.trip strong {
  min-width: 4.4em;
}

dl div {
  display: grid;
  grid-template-columns: 7em 1fr;
  align-items: baseline;
}
.card > dl div {
  margin-top: 8px;
}
.scroller {
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
}
table:has(th:nth-child(4)) {
  min-width: 760px;
}
th,
td {
  padding: 8px 12px 8px 0;
  text-align: left;
  vertical-align: baseline;
}
th {
  font-weight: 500;
}
td {
  border-top: 1px solid var(--hairline);
}
summary {
  padding-top: 10px;
  border-top: 1px solid var(--hairline);
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}

.map {
  display: block;
  border-radius: 10px;
  background: var(--land);
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.sea {
  fill: var(--water);
  stroke: var(--shore);
}
.roads {
  stroke: var(--secondaryRoad);
  stroke-width: 2.5;
}
.unshared {
  stroke-width: 26;
  opacity: 0.3;
}
.unshared.before {
  stroke: var(--warning);
}
.unshared.after {
  stroke: var(--success);
}
.casing {
  stroke: var(--lineCasing);
  stroke-width: 6.5;
}
.route {
  stroke-width: 4;
}
.arrow {
  fill: var(--text);
}
.move {
  stroke: var(--text);
  stroke-width: 1.5;
  stroke-dasharray: 3 4;
}
.old-points {
  stroke: var(--warning);
  stroke-width: 8;
}
.scale {
  stroke: var(--districtLabel);
}
.label circle {
  fill: var(--districtLabel);
}
.label text {
  fill: var(--districtLabel);
  font-size: var(--badgeSize);
  stroke: var(--labelHalo);
  stroke-width: 3;
  paint-order: stroke;
}
.prominent circle {
  fill: var(--card);
  stroke: var(--text);
  stroke-width: 2.5;
}
.prominent text {
  fill: var(--text);
  font-size: var(--labelSize);
  font-weight: 600;
}
