/** How each category of place is named and pictured. Icons are Ionicons. */
export const CATEGORY_LOOKS = {
  food: { title: 'Food', icon: 'restaurant' },
  drink: { title: 'Drink', icon: 'beer' },
  nightlife: { title: 'Nightlife', icon: 'musical-notes' },
  culture: { title: 'Culture', icon: 'color-palette' },
  outdoors: { title: 'Outdoors', icon: 'leaf' },
  events: { title: 'Events', icon: 'ticket' },
};
