export const twoDigits = (value: number) => (value < 10 ? `0${value}` : `${value}`);
