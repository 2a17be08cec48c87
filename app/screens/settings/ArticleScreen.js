import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { ScreenBody, ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';

/** The privacy notice, the disclaimer or the credits, named by `route.params.article`. */
export function ArticleScreen({ route }) {
  const { t } = useTranslation();
  const { title, sections } = t(`articles.${route.params.article}`, { returnObjects: true });
  return (
    <ScreenFrame>
      <ScreenHeader title={title} />
      <ScreenBody reachesBottom>
        {sections.map(({ heading, text }) => (
          <Panel key={heading} gap="$xs">
            <AppText role="heading" variant="subheading">
              {heading}
            </AppText>
            <AppText color="$textSecondary">{text}</AppText>
          </Panel>
        ))}
      </ScreenBody>
    </ScreenFrame>
  );
}
