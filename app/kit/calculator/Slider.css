.slider {
  --thumb: 26px;
  --edge: calc(var(--thumb) / 2 + var(--filled) * (100% - var(--thumb)));
  --line: linear-gradient(to right, var(--accent) var(--edge), var(--track) var(--edge));
  appearance: none;
  width: 100%;
  height: 44px;
  margin: 0;
  border-radius: 12px;
  background: none;
  cursor: pointer;
  touch-action: pan-y;
}

.slider::-webkit-slider-runnable-track {
  height: 6px;
  border-radius: 3px;
  background: var(--line);
}

.slider::-moz-range-track {
  height: 6px;
  border-radius: 3px;
  background: var(--line);
}

.slider::-webkit-slider-thumb {
  appearance: none;
  width: var(--thumb);
  height: var(--thumb);
  margin-top: calc(3px - var(--thumb) / 2);
  border: 3px solid var(--card);
  border-radius: 50%;
  background: var(--accent);
}

.slider::-moz-range-thumb {
  box-sizing: border-box;
  width: var(--thumb);
  height: var(--thumb);
  border: 3px solid var(--card);
  border-radius: 50%;
  background: var(--accent);
}
