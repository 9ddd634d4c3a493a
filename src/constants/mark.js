// Sledline's mark on a 100-point square: a loaded sled whose runner is the line.

export const MARK_PATH = 'M19 71H70Q81 71 82 60M26 27L33 71M44 59H66M48 47H62';
export const MARK_STROKE = 7;
