import type { Dashboard } from '@callboard/contract';
import { router } from 'expo-router';
import { CastProgress, describeCast } from '@/components/stage/CastProgress';
import { castLink } from '@/components/stage/stages';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Rows, Section } from './Section';

/** How far each active project has got. A row opens its cast board. */
export function Casts({ casts }: Pick<Dashboard, 'casts'>) {
  if (casts.length === 0) return null;
  return (
    <Section title="Cast boards" more={{ href: '/projects' }}>
      <Rows>
        {casts.map(({ projectId, title, ...progress }) => (
          <Touchable
            key={projectId}
            label={`${title}, ${describeCast(progress)}`}
            className="pb-3.5 pt-2.5"
            onPress={() => router.push(castLink(projectId))}
          >
            <Text variant="strong" numberOfLines={1}>
              {title}
            </Text>
            <CastProgress {...progress} />
          </Touchable>
        ))}
      </Rows>
    </Section>
  );
}
