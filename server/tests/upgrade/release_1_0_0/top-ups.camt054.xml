<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.054.001.08">
      <BkToCstmrDbtCdtNtfctn><Ntfctn>
        <Acct><Id><IBAN>CH6307990000471100815</IBAN></Id></Acct><Ntry>
      <Amt Ccy="CHF">200.00</Amt><CdtDbtInd>CRDT</CdtDbtInd>
      <RvslInd>false</RvslInd><Sts><Cd>BOOK</Cd></Sts>
      <ValDt><Dt>2027-01-05</Dt></ValDt><AcctSvcrRef>E1</AcctSvcrRef>
      <NtryDtls><Btch><NbOfTxs>1</NbOfTxs></Btch><TxDtls>
      <Refs>
        <AcctSvcrRef>T1</AcctSvcrRef><EndToEndId>NOTPROVIDED</EndToEndId>
        <UETR></UETR>
      </Refs>
      <Amt Ccy="CHF">200.00</Amt>
      <AmtDtls><CntrValAmt><Amt Ccy="CHF"></Amt></CntrValAmt></AmtDtls>
      <RmtInf><Strd><CdtrRefInf><Ref>902693649207046125619417564</Ref></CdtrRefInf></Strd></RmtInf>
    </TxDtls></NtryDtls>
      <AddtlNtryInf></AddtlNtryInf>
    </Ntry><Ntry>
      <Amt Ccy="CHF">50.00</Amt><CdtDbtInd>CRDT</CdtDbtInd>
      <RvslInd>false</RvslInd><Sts><Cd>BOOK</Cd></Sts>
      <ValDt><Dt>2027-01-05</Dt></ValDt><AcctSvcrRef>E2</AcctSvcrRef>
      <NtryDtls><Btch><NbOfTxs>1</NbOfTxs></Btch><TxDtls>
      <Refs>
        <AcctSvcrRef>T2</AcctSvcrRef><EndToEndId>E2E-2</EndToEndId>
        <UETR>7a562c67-ca16-48ba-b074-65581be6f011</UETR>
      </Refs>
      <Amt Ccy="CHF">50.00</Amt>
      <AmtDtls><CntrValAmt><Amt Ccy="CHF"></Amt></CntrValAmt></AmtDtls>
      <RmtInf><Strd><CdtrRefInf><Ref>902693649207046125619417564</Ref></CdtrRefInf></Strd></RmtInf>
    </TxDtls></NtryDtls>
      <AddtlNtryInf></AddtlNtryInf>
    </Ntry><Ntry>
      <Amt Ccy="CHF">30.00</Amt><CdtDbtInd>CRDT</CdtDbtInd>
      <RvslInd>false</RvslInd><Sts><Cd>BOOK</Cd></Sts>
      <ValDt><Dt>2027-01-05</Dt></ValDt><AcctSvcrRef></AcctSvcrRef>
      <NtryDtls><Btch><NbOfTxs>1</NbOfTxs></Btch><TxDtls>
      <Refs>
        <AcctSvcrRef></AcctSvcrRef><EndToEndId>NOTPROVIDED</EndToEndId>
        <UETR></UETR>
      </Refs>
      <Amt Ccy="CHF">30.00</Amt>
      <AmtDtls><CntrValAmt><Amt Ccy="CHF"></Amt></CntrValAmt></AmtDtls>
      <RmtInf><Strd><CdtrRefInf><Ref>902693649207046125619417564</Ref></CdtrRefInf></Strd></RmtInf>
    </TxDtls></NtryDtls>
      <AddtlNtryInf></AddtlNtryInf>
    </Ntry><Ntry>
      <Amt Ccy="CHF">75.00</Amt><CdtDbtInd>CRDT</CdtDbtInd>
      <RvslInd>false</RvslInd><Sts><Cd>BOOK</Cd></Sts>
      <ValDt><Dt>2027-01-05</Dt></ValDt><AcctSvcrRef>E4</AcctSvcrRef>
      <NtryDtls><Btch><NbOfTxs>1</NbOfTxs></Btch><TxDtls>
      <Refs>
        <AcctSvcrRef>T4</AcctSvcrRef><EndToEndId>NOTPROVIDED</EndToEndId>
        <UETR></UETR>
      </Refs>
      <Amt Ccy="CHF">75.00</Amt>
      <AmtDtls><CntrValAmt><Amt Ccy="CHF"></Amt></CntrValAmt></AmtDtls>
      <RmtInf><Strd><CdtrRefInf><Ref></Ref></CdtrRefInf></Strd></RmtInf>
    </TxDtls></NtryDtls>
      <AddtlNtryInf>Einzahlung Keller</AddtlNtryInf>
    </Ntry>
      </Ntfctn></BkToCstmrDbtCdtNtfctn>
    </Document>
