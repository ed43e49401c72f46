export const TWO_CONTACTS = [
  { name: 'Home', phone: '+12025550142' },
  { name: 'Dispatch', phone: '+12025550187' },
];

export const LONG_NAME = 'Night dispatch desk at the north-eastern depot hub';
const UNBROKEN_NAME = 'W'.repeat(50);

export const TEN_CONTACTS = Array.from({ length: 10 }, (_, index) => ({
  name: [UNBROKEN_NAME, LONG_NAME][index] ?? `Depot ${index}`,
  phone: `+1202555010${index}`,
}));
