import type { Project } from '@callboard/contract';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useLeave } from '@/components/ui/ListDetail';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { deleteProject, setProjectStatus } from '@/hooks/useProjects';
import { useWrite } from '@/hooks/useWrite';
import { useWriteBlock } from '@/hooks/useWriteBlock';
import { toast } from '@/stores/toast';

export function ProjectMenu({ project: { id, title, status } }: { project: Project }) {
  const [open, setOpen] = useState(false);
  const blocked = useWriteBlock();
  const leave = useLeave('/projects');
  const archived = status === 'archived';
  const archive = useWrite(setProjectStatus, {
    onSuccess: (saved) =>
      toast(saved.status === 'archived' ? 'Project archived' : 'Project restored', {
        tone: 'success',
      }),
  });
  const remove = useConfirmedWrite({
    label: 'Delete project',
    question: {
      title: `Delete “${title}”?`,
      message:
        'Its calls, shortlist and open invites are deleted, and its future slots are cancelled. Your messages stay.',
    },
    write: deleteProject,
    input: id,
    confirmation: 'Project deleted',
    onDone: leave,
  });
  const choose = (action: () => unknown) => () => {
    setOpen(false);
    action();
  };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Project options"
        variant="raised"
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={title} onClose={() => setOpen(false)}>
        <View>
          <ListRow
            icon={Pencil}
            label="Edit project"
            onPress={choose(() => router.push(`/projects/${id}/edit`))}
          />
          <ListRow
            icon={archived ? ArchiveRestore : Archive}
            label={archived ? 'Restore project' : 'Archive project'}
            blocked={blocked}
            onPress={choose(() => archive.run({ id, status: archived ? 'active' : 'archived' }))}
          />
          <ListRow
            danger
            icon={Trash}
            label="Delete project"
            blocked={blocked}
            onPress={choose(remove.ask)}
          />
        </View>
      </Sheet>
    </>
  );
}
