:root {
  color-scheme: light dark;
  --page: #f2f4f7;
  --card: #fff;
  --field: #f2f4f7;
  --border: #e2e8f0;
  --text: #1a1f2b;
  --secondary: #5f6e84;
  --primary: #1e63b5;
  --navy: #0b1d3a;
  --gold: #d4af37;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b1829;
    --card: #112234;
    --field: #1a2e47;
    --border: #2b3f5c;
    --text: #f2f2f2;
    --secondary: #8c9cb4;
    --primary: #5ba5e8;
    --navy: #081527;
    --gold: #d4b84a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--card);
  color: var(--text);
  font:
    0.9375rem/1.6 'DM Sans',
    'IBM Plex Sans Arabic',
    system-ui,
    sans-serif;
}
a {
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}
a:active {
  opacity: 0.8;
}
h1 {
  font-size: 1.125rem;
}
.secondary {
  color: var(--secondary);
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 6px max(16px, 50% - 440px);
  background: var(--navy);
  color: #fff;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.25rem;
  font-weight: 700;
}
.brand svg {
  width: 26px;
}
.language {
  display: flex;
  align-items: center;
  justify-content: end;
  min-width: 44px;
  min-height: 44px;
  color: #fff;
  font-size: 0.875rem;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 0 28px;
  border-radius: 26px;
  background: var(--gold);
  color: #0b1d3a;
  font-size: 1rem;
  font-weight: 700;
}
.stores {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  column-gap: 16px;
  color: var(--secondary);
  font-size: 0.875rem;
}
.stores a {
  line-height: 44px;
}

.hero {
  background: var(--navy);
}
.hero > * {
  display: block;
  width: 100%;
  height: auto;
  max-height: 54svh;
}
.hero img,
.hero .portrait {
  object-fit: cover;
}
.details {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
  padding: 16px 16px calc(92px + env(safe-area-inset-bottom));
}
.badge {
  align-self: start;
  padding: 2px 12px;
  border-radius: 14px;
  background: var(--gold);
  color: #0b1d3a;
  font-size: 0.8125rem;
  font-weight: 700;
}
.price {
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1.35;
}
.price small {
  color: var(--secondary);
  font-size: 0.9375rem;
  font-weight: 500;
  white-space: nowrap;
}
.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.facts div {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  padding: 10px 8px;
  border-radius: 14px;
  background: var(--field);
  text-align: center;
  white-space: nowrap;
}
.facts dd {
  font-size: 1.0625rem;
  font-weight: 700;
}
.facts dt {
  color: var(--secondary);
  font-size: 0.75rem;
}
.photos {
  display: flex;
  gap: 8px;
  overflow-x: auto;
  scrollbar-width: thin;
}
.photos a {
  flex: 0 0 calc((100% - 16px) / 3);
}
.photos img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 12px;
  background: var(--field);
  object-fit: cover;
}
.license {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 12px;
  padding: 10px 0;
  border-block: 1px solid var(--border);
  font-size: 0.875rem;
}
.hint {
  font-size: 0.8125rem;
  text-align: center;
  text-wrap: balance;
}
.action {
  position: fixed;
  inset: auto 0 0;
  padding: 12px 16px calc(12px + env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--card);
}

.unavailable {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  max-width: 400px;
  min-height: 80svh;
  margin: auto;
  padding: 32px;
  text-align: center;
}
.unavailable h1 {
  font-size: 1.375rem;
}
.unavailable .button {
  margin-top: 16px;
}
.tile {
  width: 72px;
  height: 72px;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 20px;
  background: var(--navy);
}

@media (min-width: 720px) {
  body {
    background: var(--page);
  }
  .listing {
    display: grid;
    grid-template-columns: 9fr 11fr;
    width: min(880px, 100% - 32px);
    margin: 32px auto;
    overflow: hidden;
    border: 1px solid var(--border);
    border-radius: 24px;
    background: var(--card);
  }
  .hero {
    position: relative;
    min-height: 640px;
  }
  .hero > * {
    position: absolute;
    height: 100%;
    max-height: none;
  }
  .details {
    justify-content: center;
    gap: 16px;
    padding: 32px;
  }
  .action {
    position: static;
    padding: 0;
    border: 0;
  }
}
