.preview {
  color-scheme: light dark;
  display: flex;
  height: 100vh;
  align-items: center;
  justify-content: center;
  gap: 64px;
  overflow: clip;
  background: light-dark(#e6ebf2, #0b0e14);
  color: light-dark(#1d283a, #e7ebef);
  font-size: 14px;
  line-height: 20px;

  .phone {
    --screen-radius: 52px;

    position: relative;
    flex: none;
    padding: 8px;
    border-radius: calc(var(--screen-radius) + 8px);
    background: light-dark(#0f1117, #2f3541);
    box-shadow: 0 24px 60px #0f172a40;

    &::after {
      content: '';
      position: absolute;
      inset: 18px calc(50% - 55px) auto;
      height: 32px;
      border-radius: 16px;
      background: #000;
    }

    /* The screen is then at most 700px high, which stands for a phone with a home button. */
    @media (max-height: 740px) {
      --screen-radius: 12px;

      &::after {
        display: none;
      }
    }
  }

  iframe {
    display: block;
    width: 390px;
    height: min(844px, 100vh - 40px);
    border: 0;
    border-radius: var(--screen-radius);
    background: light-dark(#fff, #11141d);
  }

  aside {
    display: grid;
    width: 300px;
    max-height: 100vh;
    overflow-y: auto;
    gap: 16px;

    @media (max-width: 800px) {
      display: none;
    }
  }

  h1 {
    display: flex;
    align-items: center;
    gap: 12px;
    margin: 0;
    font-size: 24px;

    img {
      width: 40px;
    }
  }

  p {
    margin: 0;
  }

  a {
    padding: 12px 16px;
    border-radius: 12px;
    background: #2463eb;
    color: #fff;
    font-size: 16px;
    font-weight: 600;
    text-decoration: none;

    small {
      display: block;
      margin-top: 4px;
      font-size: 12px;
      font-weight: 400;
      line-height: 16px;
    }
  }

  fieldset {
    margin: 0;
    padding: 0;
    border: 0;
  }

  legend {
    padding: 0 0 4px;
    font-weight: 600;
  }

  summary {
    font-weight: 600;
    cursor: pointer;
  }

  details button {
    width: 100%;
    margin-top: 8px;
    padding: 8px 12px;
    border: 0;
    border-radius: 12px;
    background: light-dark(#fff, #3a4252);
    font: inherit;
    text-align: left;
    cursor: pointer;

    small {
      display: block;
    }
  }

  .segments {
    display: flex;
    padding: 4px;
    border-radius: 12px;
    background: light-dark(#d5dde8, #1d2330);

    label {
      flex: 1;
      padding: 8px 0;
      border-radius: 8px;
      text-align: center;
      cursor: pointer;

      &:has(:checked) {
        background: light-dark(#fff, #3a4252);
        font-weight: 600;
      }

      &:has(:focus-visible) {
        outline: 2px solid #2463eb;
      }
    }

    input {
      position: absolute;
      opacity: 0;
    }
  }
}
