import { screen } from '@testing-library/react-native';
import { i18n } from '@i18n';
import MemberRow from '@screens/people/components/MemberRow';
import { buildPatient } from '../../support/factories';
import { renderElement } from '../../support/render';
import { resizeWindow } from '../../support/window';

test.each([1, 2])('an open alert has one badge at font scale %d', fontScale => {
  resizeWindow(360, 740, fontScale);

  renderElement(<MemberRow member={buildPatient()} hasAlert />);

  expect(
    screen.getAllByLabelText(i18n.t('people.list.openAlert')),
  ).toHaveLength(1);
});
