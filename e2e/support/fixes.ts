/** Distances from the centre of every test shop. */
export const FIX_40_M_AWAY = {lat: 33.7458544, lng: -117.9543941, accuracy: 12};

export const FIX_800_M_AWAY = {
  lat: 33.7388393,
  lng: -117.9576591,
  accuracy: 12,
};
