.dev-page {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  background: #1e293b;
}
.dev-phone {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow: hidden;
}
/* On a phone a covered screen keeps its layout. The navigator's web build drops
   it, and the lists on that screen would then lose their measurements. */
.dev-phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
.dev-panel {
  color: #e2e8f0;
  font:
    13px system-ui,
    sans-serif;
}
.dev-panel button {
  width: 100%;
  height: 24px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.dev-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 4px 12px 8px;
}
.dev-panel select {
  width: 140px;
  height: 28px;
  font: inherit;
}

@media (min-width: 900px) {
  .dev-page {
    flex-direction: row-reverse;
    justify-content: center;
    gap: 24px;
    padding: 16px;
  }
  .dev-phone {
    flex: 0 0 390px;
    max-height: 844px;
    border-radius: 20px;
  }
  .dev-panel {
    width: 310px;
  }
}
