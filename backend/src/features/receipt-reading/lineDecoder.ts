export interface Letter {
  character: string;
  confidence: number;
  /** How far along its line it stands, from 0 to 1. */
  at: number;
}

/** The network learnt mostly from Chinese, which has no spaces, so a faint vote for one counts. */
const LIKELY_SPACE = 0.1;

/** Turns the recogniser's odds for each step into letters, choosing among Latin characters only. */
export function lineDecoder(alphabet: readonly string[]): (odds: Float32Array) => Letter[] {
  const characters = alphabet.map((entry) => entry.normalize('NFKC'));
  const latin = characters.flatMap((character, index) => (/^[ -~À-ÿ£¥]$/.test(character) ? [index] : []));
  const space = alphabet.length - 1;

  return (odds) => {
    const steps = odds.length / alphabet.length;
    const letters: Letter[] = [];
    let [previous, spaced] = [0, false];
    for (let step = 0; step < steps; step++) {
      const oddsOf = (index: number) => odds[step * alphabet.length + index] ?? 0;
      const best = latin.reduce((lead, index) => (oddsOf(index) > oddsOf(lead) ? index : lead), 0);
      const [last, at] = [letters.at(-1), (step + 0.5) / steps];
      spaced ||= oddsOf(space) > LIKELY_SPACE;
      if (best !== 0 && best !== space) {
        if (last && best === previous) {
          last.confidence = Math.max(last.confidence, oddsOf(best));
        } else {
          if (last && spaced) letters.push({ character: ' ', confidence: 1, at });
          letters.push({ character: characters[best] ?? '', confidence: oddsOf(best), at });
        }
        spaced = false;
      }
      previous = best;
    }
    return letters;
  };
}
