import { Redirect, useLocalSearchParams } from 'expo-router';

/** The target of shared links, by Universal Link, App Link or the `laqta://` scheme. */
export default function SharedLinkScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Redirect href={{ pathname: '/listings/[id]', params: { id } }} />;
}
