import type { GreyFrame } from '~/vision/types';
import { drawHead, type Expression } from './head';
import {
  almond,
  ellipse,
  painter,
  roundedBox,
  within,
  type Picture,
  type Placement,
} from './painter';

type Person = Expression & {
  /** The head's centre, as shares of the picture's width and height. */
  x: number;
  y: number;
  /** 1 makes the face two fifths as wide as the picture's short side. */
  size: number;
  /** Degrees clockwise that the head leans. */
  tilt: number;
};

export type DriverLook = Person & {
  /** From 0 (a black cab) to 1 (well lit). */
  light: number;
  /** False leaves the driver's seat empty. */
  present: boolean;
  /** A second person, by default smaller and behind the driver's shoulder. */
  passenger: Partial<Person> | null;
  width: number;
  height: number;
};

const DRIVER: Person = {
  lidOpen: 1,
  lidHeight: 1,
  laugh: 0,
  yawn: 0,
  glasses: null,
  x: 0.5,
  y: 0.44,
  size: 1,
  tilt: 0,
};
const PASSENGER: Person = { ...DRIVER, x: 0.85, y: 0.36, size: 0.62 };

function placeOf({ width, height }: Picture, person: Person): Placement {
  const scale = (person.size * Math.min(width, height)) / 400;
  return { x: person.x * width, y: person.y * height, scale };
}

function drawCab(picture: Picture): void {
  const { pixels, width, height } = picture;
  for (let row = 0; row < height; row++) {
    pixels.fill(34 - (14 * row) / height, row * width, (row + 1) * width);
  }
  const paint = painter(picture, { x: width / 2, y: 0.34 * height, scale: 1 });
  const rearWindow = roundedBox(
    0,
    0,
    0.45 * width,
    0.16 * height,
    0.08 * height,
  );
  paint(rearWindow, (_, y) => 84 + (130 * y) / height);
}

function drawSeat(picture: Picture, place: Placement): void {
  const paint = painter(picture, place);
  for (const side of [-1, 1]) paint(roundedBox(side * 30, 100, 4, 50, 2), 96);
  paint(roundedBox(0, -8, 106, 88, 48), (_, y) => 54 - y / 12);
  paint(roundedBox(0, 380, 178, 256, 80), 46);
}

function drawPerson(picture: Picture, person: Person): void {
  const place = placeOf(picture, person);
  const paint = painter(picture, place);
  const torso = roundedBox(0, 400, 160, 256, 96);
  const neck = roundedBox(0, 118, 37, 60, 36);
  paint(torso, (x) => 100 - x / 9);
  paint(ellipse(0, 158, 54, 32), 76);
  paint(neck, 158);
  paint(within(almond(0, 96, 50, -10, 36), neck), 122, { soft: 5 });
  const seatBelt = {
    ...torso,
    distance: (x: number, y: number) => Math.abs(0.7 * x + 0.72 * y - 186) - 15,
  };
  paint(within(seatBelt, torso), 36);
  drawHead(
    painter(picture, { ...place, radians: (person.tilt * Math.PI) / 180 }),
    person,
  );
}

/** An illustration of a driver, which the real models read as they do a person. */
export function drawDriver(look: Partial<DriverLook> = {}): GreyFrame {
  const {
    light = 1,
    present = true,
    passenger,
    width = 480,
    height = 640,
    ...person
  } = look;
  const driver = { ...DRIVER, ...person };
  const pixels = new Uint8Array(width * height);
  const picture = { pixels, width, height };
  drawCab(picture);
  if (passenger) drawPerson(picture, { ...PASSENGER, ...passenger });
  drawSeat(picture, placeOf(picture, driver));
  if (present) drawPerson(picture, driver);
  if (light < 1) {
    for (let at = 0; at < pixels.length; at++)
      pixels[at] = pixels[at] * light + 0.5;
  }
  return { ...picture, stride: width, rotation: 0, mirrored: false };
}
