.tile-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}
.tile-map .leaflet-container {
  height: 100%;
  background: none;
  font-family: system-ui, sans-serif;
}
.tile-map.dark :is(.leaflet-tile-pane, .leaflet-control) {
  filter: invert(1) hue-rotate(180deg) contrast(0.85);
}
.tile-map .leaflet-container .leaflet-bar {
  overflow: hidden;
  border-width: 1px;
  border-radius: 12px;
}
.tile-map .leaflet-container .leaflet-bar a {
  width: 44px;
  height: 44px;
  line-height: 44px;
}
.tile-map .leaflet-container .leaflet-control-attribution {
  padding: 0 12px;
}

/* The whole 44 px square is the target; the disc is drawn inside it. */
.tile-map .pin {
  display: grid;
  place-items: center;
}
.tile-map .pin span {
  box-sizing: border-box;
  min-width: 28px;
  padding: 0 4px;
  border: 2px solid var(--on-pin);
  border-radius: 14px;
  background: var(--pin);
  color: var(--on-pin);
  font-size: 13px;
  font-weight: 600;
  line-height: 24px;
  text-align: center;
}
.tile-map .pin[aria-pressed='true'] span {
  background: var(--selected);
  scale: 1.25;
}
