import { LinearGradient } from 'expo-linear-gradient';
import { colors } from '@/theme';

/** The orange glow that fades from the top of its parent. */
export function Wash() {
  return (
    <LinearGradient
      colors={[`${colors.accent}33`, `${colors.accent}00`]}
      style={{
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        height: 320,
        pointerEvents: 'none',
      }}
    />
  );
}
