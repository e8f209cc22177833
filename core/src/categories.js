export const CATEGORIES = ['food', 'drink', 'nightlife', 'culture', 'outdoors', 'events'];
