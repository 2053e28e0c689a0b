import { useTranslation } from 'react-i18next';
import { useLocation, useNavigate, type Location } from 'react-router';
import { AuthLayout } from './AuthLayout';
import { SignInForm } from './SignInForm';

export function SignInPage() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { state }: Location<{ returnTo: string } | null> = useLocation();
  return (
    <AuthLayout
      title={t('auth.signIn')}
      description={t('auth.signInDescription')}
      footnote={t('auth.forgotPassword')}
    >
      <SignInForm
        onSignedIn={() => navigate(state?.returnTo ?? '/', { replace: true })}
      />
    </AuthLayout>
  );
}
