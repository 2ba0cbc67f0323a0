#journey {
  max-width: 560px;
}

#journey:not([data-state='live']) figure,
#journey:not([data-state='arrived']) .badge.success,
#journey:is([data-state='live'], [data-state='arrived']) img.badge,
#journey :is(p, figcaption):empty {
  display: none;
}

.company {
  margin: 0 0 4px;
  color: var(--quiet);
  font-size: 0.9375rem;
  font-weight: 600;
  text-align: center;
}

#estimate {
  margin: 8px 0 0;
  color: var(--brand);
  font-size: 1.25rem;
  font-weight: 700;
  text-align: center;
}

.note {
  margin: 12px 0 0;
  padding: 8px 12px;
  border-radius: 10px;
  font-size: 0.9375rem;
  font-weight: 600;
  text-align: center;
}

figure {
  margin: 16px 0 0;
}

figcaption {
  margin-top: 4px;
  color: var(--quiet);
  font-size: 0.8125rem;
  text-align: right;
}

/* The grid shows where there are no tiles. */
#map {
  height: clamp(240px, 48dvh, 420px);
  border-radius: 12px;
  background: linear-gradient(var(--surface) 2px, transparent 0) 0 -1px / 56px 56px,
    linear-gradient(90deg, var(--surface) 2px, transparent 0) -1px 0 / 56px 56px
      var(--brand-tint);
  font: inherit;
}

.marker {
  border: 4px solid var(--brand);
  border-radius: 50%;
  background: var(--surface);
  box-shadow: 0 1px 4px rgb(15 23 42 / 40%);
}

.marker.engineer {
  border-color: var(--surface);
  background: var(--brand);
}

.leaflet-tooltip {
  padding: 2px 8px;
  border-radius: 8px;
  font-size: 0.8125rem;
  font-weight: 600;
}
