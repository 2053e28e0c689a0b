import { mdiMapMarker } from '@mdi/js';
import { spacing, statusTones, type Tone } from '@waypost/design-tokens';
import { ACTIVITY_STATUSES, type ActivityStatus } from '@waypost/domain';
import * as leaflet from 'leaflet';
import classes from './map.module.css';

const PIN_SIZE_PX = spacing.xxl;
const CLUSTER_SIZE_PX = spacing.xxl + spacing.sm;

export type StatusCounts = Record<ActivityStatus, number>;

/** Leaflet parses a string as HTML, so users' text is always passed in an element. */
export function createTextElement<Tag extends 'span' | 'button'>(
  tag: Tag,
  text: string,
) {
  return Object.assign(document.createElement(tag), {
    textContent: text,
    dir: 'auto',
  });
}

export function createPinIcon(tone: Tone) {
  return leaflet.divIcon({
    className: classes.pin,
    html: `<svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="9" r="3" /><path d="${mdiMapMarker}" fill="var(--tone-${tone}-accent)" /></svg>`,
    iconSize: [PIN_SIZE_PX, PIN_SIZE_PX],
    iconAnchor: [PIN_SIZE_PX / 2, PIN_SIZE_PX],
    tooltipAnchor: [0, -PIN_SIZE_PX],
  });
}

export function sumStatusCounts(counts: StatusCounts): number {
  return ACTIVITY_STATUSES.reduce((sum, status) => sum + counts[status], 0);
}

/** A ring around `label`, divided in proportion to `counts`. */
export function createClusterIcon(counts: StatusCounts, label: string) {
  const totalCount = sumStatusCounts(counts);
  let runningCount = 0;
  const segments = ACTIVITY_STATUSES.map(status => {
    runningCount += counts[status];
    return `var(--tone-${statusTones[status]}-accent) 0 ${runningCount / totalCount}turn`;
  });
  const ring = document.createElement('div');
  ring.style.background = `conic-gradient(${segments.join()})`;
  ring.append(createTextElement('span', label));
  return leaflet.divIcon({
    className: classes.cluster,
    html: ring,
    iconSize: [CLUSTER_SIZE_PX, CLUSTER_SIZE_PX],
  });
}

/** Leaflet makes a marker focusable, but only a popup answers its Enter key. */
export function addMarkerButton(
  layer: leaflet.LayerGroup,
  marker: leaflet.Marker,
  label: string,
  onActivate: () => void,
) {
  marker
    .bindTooltip(createTextElement('span', label), { direction: 'top' })
    .on('click', onActivate)
    .on('keypress', ({ originalEvent }) => {
      if (originalEvent.key === 'Enter') {
        onActivate();
      }
    })
    .addTo(layer);
  marker.getElement()?.setAttribute('aria-label', label);
}
