.account-sections {
  max-width: 680px;
}
