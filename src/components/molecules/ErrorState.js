import EmptyState from './EmptyState.js';

const ErrorState = ({
  title = 'Something went wrong',
  onRetry,
  ...emptyStateProps
}) => (
  <EmptyState
    icon="alert-circle-outline"
    tone="danger"
    title={title}
    actionLabel={onRetry && 'Try again'}
    onAction={onRetry}
    {...emptyStateProps}
  />
);

export default ErrorState;
