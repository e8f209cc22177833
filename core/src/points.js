export const POINTS = { checkIn: 5, firstVisit: 5, post: 3, review: 4 };
