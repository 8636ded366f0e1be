import { View } from 'react-native';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** A menu. Each action is `{ label, icon, description?, isDestructive?, onPress }`. */
export function ActionSheet({ title, actions, onClose }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map((action, index) => (
          <ListRow
            key={index}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'primary'}
            title={action.label}
            subtitle={action.description}
            trailingIcon={null}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
