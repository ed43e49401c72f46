// Numbers of MediaPipe's face mesh. Left and right are the person's own.

/** Points to crop around, and the two that set the crop's level. */
export type Outline = { points: number[]; from: number; to: number };

export const WHOLE_FACE: Outline = {
  // The face's rim, and the nose, which sticks out of it in a turned head.
  points: [
    10, 297, 284, 389, 454, 361, 397, 379, 400, 152, 176, 150, 172, 132, 234,
    162, 54, 67, 4,
  ],
  from: 33,
  to: 263,
};

export const RIGHT_EYE: Outline = {
  points: [
    33, 7, 163, 144, 145, 153, 154, 155, 133, 246, 161, 160, 159, 158, 157, 173,
    130, 25, 110, 24, 23, 22, 26, 112, 243, 247, 30, 29, 27, 28, 56, 190, 226,
    31, 228, 229, 230, 231, 232, 233, 244, 113, 225, 224, 223, 222, 221, 189,
    35, 124, 46, 53, 52, 65, 143, 111, 117, 118, 119, 120, 121, 128, 245, 156,
    70, 63, 105, 66, 107, 55, 193,
  ],
  from: 33,
  to: 133,
};

export const LEFT_EYE: Outline = {
  points: [
    263, 249, 390, 373, 374, 380, 381, 382, 362, 466, 388, 387, 386, 385, 384,
    398, 359, 255, 339, 254, 253, 252, 256, 341, 463, 467, 260, 259, 257, 258,
    286, 414, 446, 261, 448, 449, 450, 451, 452, 453, 464, 342, 445, 444, 443,
    442, 441, 413, 265, 353, 276, 283, 282, 295, 372, 340, 346, 347, 348, 349,
    350, 357, 465, 383, 300, 293, 334, 296, 336, 285, 417,
  ],
  from: 362,
  to: 263,
};

export const MIDLINE = { forehead: 10, chin: 152 };

export const MOUTH = { rightCorner: 61, leftCorner: 291 };
