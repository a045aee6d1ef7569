import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text, View } from 'react-native';

import { renderComponent } from '../../../test/renderComponent';
import { RefreshableList } from './RefreshableList';

const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 0, height: 0 } },
};

function ShrinkingList() {
  const [titles, setTitles] = useState(['Policy', 'Bill']);
  return (
    <RefreshableList
      data={titles}
      keyExtractor={title => title}
      renderItem={({ item }) => (
        <Text onPress={() => setTitles(['Policy'])}>{item}</Text>
      )}
    />
  );
}

it('ignores the layout event of a row that has left the list', async () => {
  const { user } = await renderComponent(<ShrinkingList />);
  const lastRow = await screen.findByText('Bill');
  const { onLayout } = screen
    .UNSAFE_getByProps({ index: 1 })
    .findByType(View).props;

  await user.press(lastRow);

  expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
});
