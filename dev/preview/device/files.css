dialog:has(.viewer) {
  width: 900px;
}
.viewer :is(iframe, img) {
  width: 100%;
  height: 70vh;
  border: 0;
  object-fit: contain;
}
