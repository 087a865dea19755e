import { PlainStack } from '@/components/PlainStack';

// No guard here: an emailed password link has to open even where somebody is signed in.
export default function AuthLayout() {
  return <PlainStack />;
}
