import type { ComponentProps } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Action } from '../Button';
import { OptionRow } from '../OptionRow';
import { showOverlay } from './overlayStack';
import { Popup } from './Popup';

export interface MenuAction extends Action {
  icon: ComponentProps<typeof OptionRow>['icon'];
}

/** Opens in the lower corner, within reach of the thumb and just above the composer. */
export function showMenu(label: string, actions: MenuAction[]): void {
  Keyboard.dismiss();
  showOverlay((close) => (
    <Popup label={label} onDismiss={close} style={styles.menu}>
      <View role="menu">
        {actions.map((action, index) => (
          <OptionRow
            key={index}
            role="menuitem"
            {...action}
            onPress={() => {
              close();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Popup>
  ));
}

const styles = StyleSheet.create({
  menu: { alignSelf: 'flex-end', marginTop: 'auto', marginBottom: 64, maxWidth: 272 },
});
