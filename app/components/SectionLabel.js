import Text from './Text';

export default function SectionLabel({ onSky, ...rest }) {
  return <Text role="heading" aria-level={2} variant="overline" tone={onSky ? 'text' : 'faint'} {...rest} />;
}
