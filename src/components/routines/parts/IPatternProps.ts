import type { TColorToken } from '@/lib/constants/palettes';
import type { TRepeat } from '@/lib/types/repeats';

/** The props of the group that edits one type of repeat. */
export interface IPatternProps<TPattern extends TRepeat> {
  repeat: TPattern;
  color: TColorToken;
  onChange: (repeat: TPattern) => void;
}
