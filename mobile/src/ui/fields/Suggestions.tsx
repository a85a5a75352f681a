import { Chip } from '../controls/Chip';
import { ChipStrip } from '../controls/ChipStrip';
import { matchesSearch } from './matchesSearch';

interface SuggestionsProps {
  /** Likeliest first. */
  options: readonly string[];
  typed: string;
  onPick(option: string): void;
}

const mostShown = 6;

/** Earlier entries that fit what is typed so far. They go away once the field holds one of them. */
export function Suggestions({ options, typed, onPick }: SuggestionsProps) {
  const shown = [...new Set(options)].filter(matchesSearch(typed)).slice(0, mostShown);
  if (shown.length === 0 || options.includes(typed)) return null;
  return (
    <ChipStrip>
      {shown.map((option) => (
        <Chip key={option} label={option} onPress={() => onPick(option)} />
      ))}
    </ChipStrip>
  );
}
