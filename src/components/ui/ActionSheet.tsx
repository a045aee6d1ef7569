import { BottomSheet, type SheetProps } from './BottomSheet';
import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

export type SheetAction = {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
};

interface ActionSheetProps extends SheetProps {
  title: string;
  subtitle?: string;
  actions: SheetAction[];
}

/** A menu that closes before it runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <BottomSheet {...sheetProps}>
      <ListGroup>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            isDestructive={action.isDestructive}
            isConfirmation={action.isDestructive}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
