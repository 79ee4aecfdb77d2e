import { DetailLayout } from '../components/DetailLayout'
import { LegalSection } from '../components/settings/LegalSection'
import { useLocale } from '../contexts/LocaleContext'

/** The route's `page` is "privacy", "terms" or "sources". */
export function LegalScreen({ route }) {
  const { title, sections } = useLocale().t(`legal.${route.params.page}`, { returnObjects: true })
  return (
    <DetailLayout title={title}>
      {Object.entries(sections).map(([name, section]) => (
        <LegalSection key={name} name={name} {...section} />
      ))}
    </DetailLayout>
  )
}
