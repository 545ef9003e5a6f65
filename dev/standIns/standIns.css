.date-picker {
  flex: 1;
  display: grid;
  place-items: center;
  background: #0008;
}
.date-picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  padding: 20px;
  border-radius: 16px;
  background: white;
  font: 18px sans-serif;
}
.date-picker input {
  grid-column: span 2;
}
.date-picker input,
.date-picker button {
  min-height: 56px;
  padding: 0 16px;
  border: 2px solid;
  border-radius: 28px;
}
