import L from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { badgesAndDots } from '@books/rules/crowding';
import { useTilesQuery } from '../store/server';
import { TOUCH } from '../theme';
import { usePalette } from '../theme/usePalette';
import 'leaflet/dist/leaflet.css';
import './AreaMap.css';

export const canDrawMap = () => true;

const PlainGrid = L.GridLayer.extend({ createTile: () => L.DomUtil.create('div', 'area-grid') });

/** Text goes in as a text node, since Leaflet would read a string as HTML. */
function markerAt(point, { badge, name, ...options }) {
  const html = Object.assign(document.createElement('span'), { textContent: badge });
  const icon = L.divIcon({ html, className: 'area-pin', iconSize: [TOUCH, TOUCH] });
  return L.marker(point, { icon, title: name, ...options }).on('add', ({ target }) =>
    target.getElement().setAttribute('aria-label', name),
  );
}

function createMap(element) {
  const map = L.map(element, {
    attributionControl: false,
    zoomSnap: 0,
    maxZoom: 19,
    worldCopyJump: true,
  });
  new PlainGrid({ tileSize: 64 }).addTo(map);
  L.control.scale({ imperial: false }).addTo(map);
  return map.setView([0, 0], 1);
}

function draw(map, layers) {
  const group = L.layerGroup(layers).addTo(map);
  return () => group.remove();
}

/** Leaflet does not wrap, so a pin across the antimeridian is moved beside the centre. */
const beside = (centre, { lat, lng }) => ({
  lat,
  lng: lng + 360 * Math.round((centre.lng - lng) / 360),
});

/** The pins as they fit at the map's present zoom. Dots share one canvas, for speed. */
function pinLayers(map, centre, pins, fillColor, onPress) {
  const across = [0, TOUCH].map((x) => map.containerPointToLatLng([x, 0]));
  const { badges, dots } = badgesAndDots(pins, map.distance(...across));
  const renderer = L.canvas({ tolerance: 8 });
  const dotLook = { renderer, radius: 3, stroke: false, fillColor, fillOpacity: 1 };
  const pressable = (layer, { id }) =>
    layer
      .on('click', () => onPress(id))
      .on('keypress', ({ originalEvent }) => originalEvent.key === 'Enter' && onPress(id));
  return [
    ...(dots.length ? [renderer] : []),
    ...dots.map((pin) => pressable(L.circleMarker(beside(centre, pin), dotLook), pin)),
    ...badges.map((pin) => pressable(markerAt(beside(centre, pin), pin), pin)),
  ];
}

/** The web twin of AreaMap.js, which describes the properties. */
export default function AreaMap({ name, view, range, pins, onPinPress, spot, onPick }) {
  const palette = usePalette();
  const element = useRef(null);
  const [map, setMap] = useState(null);
  const { url: tileUrl, credit } = useTilesQuery().data ?? {};
  const isMovable = Boolean(onPick);
  const pick = useEffectEvent((point) => onPick?.(point.wrap()));
  const pressPin = useEffectEvent((id) => onPinPress(id));

  useEffect(() => {
    const created = createMap(element.current).on('click', ({ latlng }) => pick(latlng));
    // A screen that is covered has no size, and the map must keep its place through that.
    const resizes = new ResizeObserver(([{ contentRect }]) => {
      if (!contentRect.height) return;
      created.invalidateSize();
      setMap(created);
    });
    resizes.observe(element.current);
    return () => {
      resizes.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => {
    if (!map || !tileUrl) return undefined;
    // Tile servers commonly insist on knowing which site is asking.
    return draw(map, [L.tileLayer(tileUrl, { maxZoom: 19, zIndex: 2, referrerPolicy: 'origin' })]);
  }, [map, tileUrl]);

  useEffect(() => {
    map?.fitBounds(L.latLng(view.centre).toBounds(view.metresAcross), { animate: false });
  }, [map, view]);

  useEffect(() => {
    if (!map || !range) return undefined;
    return draw(map, [
      L.circle(range.centre, { radius: range.metres, className: 'area-shade', interactive: false }),
      L.circleMarker(range.centre, { radius: 6, className: 'area-centre', interactive: false }),
    ]);
  }, [map, range]);

  useEffect(() => {
    if (!map || !range) return undefined;
    let erase;
    function redraw() {
      erase?.();
      erase = draw(
        map,
        pinLayers(map, range.centre, pins, palette.accent, (id) => pressPin(id)),
      );
    }
    redraw();
    map.on('zoomend', redraw);
    return () => {
      map.off('zoomend', redraw);
      erase();
    };
  }, [map, range, pins, palette.accent]);

  useEffect(() => {
    if (!map || !spot) return undefined;
    const marker = markerAt(spot.centre, { badge: '●', name: spot.name, draggable: isMovable });
    marker.on('dragend', () => pick(marker.getLatLng()));
    const shading = spot.corners
      ? [L.polygon(spot.corners, { className: 'area-shade', interactive: false })]
      : [];
    return draw(map, [...shading, marker]);
  }, [map, spot, isMovable]);

  const colours = ['card', 'hairline', 'grid', 'text', 'accent', 'brand', 'onAction', 'mapShade'];
  const variables = Object.fromEntries(colours.map((colour) => [`--${colour}`, palette[colour]]));
  return (
    <div style={variables}>
      <div ref={element} className="area-map" role="group" aria-label={name} />
      {credit && <small className="area-credit">{credit}</small>}
    </div>
  );
}
