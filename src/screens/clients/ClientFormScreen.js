import { useState } from 'react';
import { getRegionSuggestions } from '@chalkbill/core';
import {
  Button,
  FormTextField,
  Screen,
  TopBar,
} from '../../components/index.js';
import { ROUTES } from '../../config/routes.js';
import { useClient } from '../../hooks/clients/useClient.js';
import { useClientForm } from '../../hooks/clients/useClientForm.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import UnavailableClient from './UnavailableClient.js';

const ClientForm = ({ client, onClose, onSaved }) => {
  const { region } = useFormatters();
  const { control, setFocus, submitForm, isSaving } = useClientForm({
    client,
    onSaved,
  });
  // Autofill is off because it would offer the owner's own details.
  const fieldProps = { control, autoComplete: 'off' };
  const getNextKeyProps = nextField => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextField),
  });

  return (
    <Screen
      header={
        <TopBar
          title={client ? 'Edit client' : 'New client'}
          backIcon="close"
          backLabel="Close"
          onBack={onClose}
        />
      }
      footer={<Button label="Save" loading={isSaving} onPress={submitForm} />}
    >
      <FormTextField
        {...fieldProps}
        {...getNextKeyProps('email')}
        name="name"
        label="Name"
        icon="person-outline"
        hint="A person or a company."
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!client}
      />
      <FormTextField
        {...fieldProps}
        {...getNextKeyProps('phone')}
        name="email"
        label="Email"
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        {...fieldProps}
        {...getNextKeyProps('address')}
        name="phone"
        label="Phone"
        icon="call-outline"
        inputMode="tel"
      />
      <FormTextField
        {...fieldProps}
        name="address"
        label="Address"
        autoCapitalize="words"
        multiline
      />
      <FormTextField
        {...fieldProps}
        {...getNextKeyProps('notes')}
        name="taxId"
        label={getRegionSuggestions(region).clientTaxIdLabel}
        hint="Printed on their estimates and invoices."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        {...fieldProps}
        name="notes"
        label="Notes"
        placeholder="Gate code, pets, best time to call"
        hint="Only you see these."
        multiline
      />
    </Screen>
  );
};

const ClientFormScreen = ({ route, navigation }) => {
  const clientId = route.params?.clientId ?? null;
  const { client, ...loadStatus } = useClient(clientId);
  // Once open, the form stays mounted even if another phone deletes the client.
  const [loadedClient, setLoadedClient] = useState(client);
  if (client && !loadedClient) {
    setLoadedClient(client);
  }

  const handleSaved = savedId =>
    clientId
      ? navigation.goBack()
      : navigation.replace(ROUTES.ClientDetail, { clientId: savedId });

  return clientId && !loadedClient ? (
    <UnavailableClient clientId={clientId} {...loadStatus} />
  ) : (
    <ClientForm
      client={loadedClient}
      onClose={navigation.goBack}
      onSaved={handleSaved}
    />
  );
};

export default ClientFormScreen;
