.date-picker {
  width: 240px;
  padding: 20px;
  border: 0;
  border-radius: 24px;
  background: light-dark(#ffffff, #181a24);
  font: 15px PlusJakartaSans-SemiBold;
}

.date-picker::backdrop {
  background: rgb(0 0 0 / 55%);
}

.date-picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 8px;
}

.date-picker label {
  display: grid;
  grid-column: span 2;
  gap: 8px;
}

.date-picker :is(input, button) {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid #777d88;
  border-radius: 12px;
  background: none;
  font: inherit;
}

.date-picker button[type='submit'] {
  border: 0;
  background: #8a3ffc;
  color: #ffffff;
}
