import Annoyed from 'lucide-react-native/icons/face-expressionless';
import Grinning from 'lucide-react-native/icons/face-grinning';
import Neutral from 'lucide-react-native/icons/face-neutral';
import Frowning from 'lucide-react-native/icons/face-slightly-frowning';
import Smiling from 'lucide-react-native/icons/face-slightly-smiling';

/** A face for each mood. Their names are under `labels.moods`. */
export const MOOD_ICONS = {
  1: Frowning,
  2: Annoyed,
  3: Neutral,
  4: Smiling,
  5: Grinning,
};
