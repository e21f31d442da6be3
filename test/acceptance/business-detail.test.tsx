import { screen } from '@testing-library/react-native';
import { createBusiness } from '../factories/businesses.ts';
import { launchApp, server } from '../harness/phone/launch-app.tsx';

const OPTIONAL_DETAIL_PATTERN = /menu halal|dishes halal|alcohol|slaughtered|prayer space|Checked|Source:/i;

async function openBusiness(columns) {
  const business = await createBusiness(server, columns);
  await launchApp({ isGuest: true, path: `/businesses/${business.id}` });
  await screen.findByText('Report a problem');
}

test.each([
  [true, 'Owner-declared'],
  [false, 'Community-reported'],
])('a declared business with is_declared_by_owner=%s reads %s', async (isDeclaredByOwner, expectedLabel) => {
  await openBusiness({ is_declared_by_owner: isDeclaredByOwner });

  expect(screen.getByRole('heading', { name: expectedLabel })).toBeVisible();
});

test('the status muslimOwned makes no claim about food', async () => {
  await openBusiness({ halal_status: 'muslimOwned', is_muslim_owned: true });

  expect(screen.getByText(/makes no claim about food/)).toBeVisible();
});

test('unknown details are not shown', async () => {
  await openBusiness();

  expect(screen.queryAllByText(OPTIONAL_DETAIL_PATTERN)).toEqual([]);
});

test('known details are shown, including negative ones', async () => {
  await openBusiness({
    menu_scope: 'partial',
    serves_alcohol: true,
    is_hand_slaughtered: false,
    has_prayer_space: false,
    checked_on: '2026-11-02',
    source_attribution: 'Example Survey',
  });

  expect(screen.getAllByText(OPTIONAL_DETAIL_PATTERN).map((text) => text.props.children)).toEqual([
    'Only some dishes halal',
    'Alcohol served',
    'Not hand-slaughtered',
    'No prayer space',
    'Checked 2 Nov 2026\nSource: Example Survey',
  ]);
});
