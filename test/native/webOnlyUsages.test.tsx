import { expect, it } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { listWebOnlyUsages } from './webOnlyUsages';

it.each([
  ['View: the text "0" outside Text', <View>{0}</View>],
  ['div: an HTML element', <div />],
  ['View: the prop className', <View className="card" />],
  ['Text: the style whiteSpace: nowrap', <Text style={[{ whiteSpace: 'nowrap' }]}>Today</Text>],
  ['View: the style width: 10px', <View style={{ width: '10px' }} />],
])('reports %s', (expectedUsage, element) => {
  expect(listWebOnlyUsages(render(<View>{element}</View>).toJSON())).toEqual([expectedUsage]);
});
