.area-map.area-map {
  position: absolute !important;
  inset: 0;
  z-index: 0;
  background: var(--card);
  font-family: system-ui, sans-serif;
}
.area-grid {
  box-sizing: border-box;
  border: solid var(--grid);
  border-width: 1px 0 0 1px;
}
.area-shade {
  fill: var(--mapShade);
  fill-opacity: 1;
  stroke: var(--accent);
  stroke-width: 2;
}
.area-centre {
  fill: var(--text);
  fill-opacity: 1;
  stroke: var(--accent);
}
.area-pin span {
  display: grid;
  place-items: center;
  box-sizing: border-box;
  height: 38px;
  margin: 3px;
  border: 2px solid var(--onAction);
  border-radius: 19px;
  background: var(--brand);
  color: var(--onAction);
  font-size: 15px;
  font-weight: 700;
}
.area-map.area-map .leaflet-bar a {
  width: 44px;
  height: 44px;
  border-color: var(--hairline);
  background: var(--card);
  color: var(--text);
  line-height: 44px;
}
.area-map.area-map .leaflet-control-scale-line {
  border-color: var(--text);
  background: var(--card);
  color: var(--text);
  font-size: 12px;
  text-shadow: none;
}
.area-credit {
  position: absolute;
  right: 0;
  bottom: 0;
  max-width: 60%;
  padding: 2px 16px 2px 6px;
  background: var(--card);
  color: var(--text);
  font:
    12px system-ui,
    sans-serif;
}
