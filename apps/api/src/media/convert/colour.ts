/** A colour space by its code points in ITU-T H.273, as HEIF and video name them. */
export interface ColourSpace {
  primaries: number;
  transfer: number;
}

export const PRIMARIES = { bt2020: 9, dciP3: 11, displayP3: 12 };
export const TRANSFERS = { pq: 16, hlg: 18 };

const P3_TO_SRGB = [1.2249, -0.2249, 0, -0.0421, 1.0421, 0, -0.0196, -0.0786, 1.0982];
/** Matrices between linear values, row by row. */
const TO_SRGB: Record<number, number[] | undefined> = {
  [PRIMARIES.bt2020]: [
    1.6605, -0.5876, -0.0729, -0.1246, 1.1329, -0.0083, -0.0182, -0.1006, 1.1188,
  ],
  [PRIMARIES.dciP3]: P3_TO_SRGB,
  [PRIMARIES.displayP3]: P3_TO_SRGB,
};
const UNCHANGED = [1, 0, 0, 0, 1, 0, 0, 0, 1];

/** The nits of a white page in HDR (ITU-R BT.2408), and of the display that HLG assumes. */
const WHITE_NITS = 203;
const HLG_PEAK_NITS = 1000;
/** Brighter light than this is squeezed into the range that is left, where it would be cut off. */
const KNEE = 0.75;

function fromPq(signal: number) {
  const root = signal ** (1 / 78.84375);
  const light = Math.max(root - 0.8359375, 0) / (18.8515625 - 18.6875 * root);
  return (light ** (1 / 0.1593017578125) * 10_000) / WHITE_NITS;
}

const fromHlg = (signal: number) =>
  signal <= 0.5
    ? signal ** 2 / 3
    : (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12;

const fromSrgb = (signal: number) =>
  signal <= 0.04045 ? signal / 12.92 : ((signal + 0.055) / 1.055) ** 2.4;

const toSrgb = (light: number) =>
  light <= 0.0031308 ? Math.max(light, 0) * 12.92 : Math.min(light, 1) ** (1 / 2.4) * 1.055 - 0.055;

export const isHdr = (transfer: number) => transfer === TRANSFERS.pq || transfer === TRANSFERS.hlg;

export const differsFromSrgb = ({ primaries, transfer }: ColourSpace) =>
  isHdr(transfer) || primaries in TO_SRGB;

/** Turns a colour of this space into sRGB, with each channel from 0 to 1 on both sides. */
export function srgbConverter({ primaries, transfer }: ColourSpace) {
  const linear = { [TRANSFERS.pq]: fromPq, [TRANSFERS.hlg]: fromHlg }[transfer] ?? fromSrgb;
  const matrix = TO_SRGB[primaries] ?? UNCHANGED;

  return (redSignal: number, greenSignal: number, blueSignal: number) => {
    const [red, green, blue] = [linear(redSignal), linear(greenSignal), linear(blueSignal)];
    const gain =
      transfer === TRANSFERS.hlg
        ? ((0.2627 * red + 0.678 * green + 0.0593 * blue) ** 0.2 * HLG_PEAK_NITS) / WHITE_NITS
        : 1;
    const light = [0, 3, 6].map(
      (row) => gain * (matrix[row] * red + matrix[row + 1] * green + matrix[row + 2] * blue),
    );
    const brightest = Math.max(light[0], light[1], light[2]);
    const excess = isHdr(transfer) ? (brightest - KNEE) / (1 - KNEE) : 0;
    const squeeze = excess > 0 ? (KNEE + ((1 - KNEE) * excess) / (1 + excess)) / brightest : 1;
    return light.map((channel) => toSrgb(channel * squeeze));
  };
}
