// Sizes in map units, shared by the layout that reserves the room and the view that draws in it.
export const LINE_WIDTH = 4;
export const TICK_WIDTH = 3;
export const RING_OUTLINE = 2;
export const LABEL_SIZE = 12;
export const LABEL_ROW_HEIGHT = 12;
export const ZONE_LABEL_SIZE = 28;
