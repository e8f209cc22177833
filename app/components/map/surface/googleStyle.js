const colour = (featureType, elementType, color) => ({ featureType, elementType, stylers: [{ color }] });
const hide = (featureType, elementType) => ({ featureType, elementType, stylers: [{ visibility: 'off' }] });

/** Google's map in our palette, without its own places, which would compete with the markers. */
export const googleStyle = (palette) => [
  colour('all', 'geometry', palette.land),
  colour('all', 'labels.text.fill', palette.streetName),
  colour('all', 'labels.text.stroke', palette.halo),
  hide('all', 'labels.icon'),
  hide('poi', 'labels'),
  hide('transit', 'labels'),
  colour('landscape.man_made', 'geometry.stroke', palette.building),
  colour('poi.park', 'geometry', palette.park),
  colour('water', 'geometry', palette.water),
  colour('road', 'geometry.fill', palette.road),
  colour('road', 'geometry.stroke', palette.roadEdge),
  colour('road.arterial', 'geometry.fill', palette.majorRoad),
  colour('road.highway', 'geometry.fill', palette.majorRoad),
  colour('transit.line', 'geometry', palette.rail),
];
